import type { AppThunk } from '@app/redux/createAppStore';
import { deviceStateRead, readDeviceState } from '@app/redux/deviceSlice';
import { selectRecords } from '@app/redux/selectors';
import { selectHasWriteFailed } from '@app/redux/storageSlice';
import { applyRule, retryWrite } from '@app/redux/thunks';
import type { Rule } from '@data/rule';
import type { FakeServices } from '@test/fakes/createFakeServices';
import { launchStore } from '@test/fakes/storedRecords';

import { copyDevice, interceptOperations } from './device';

const DAY_MS = 86_400_000;

export type Simulation = Awaited<ReturnType<typeof launchSimulation>>;

/** One run of the app, from its launch to its end or kill. */
export async function launchSimulation(device: FakeServices) {
  let operationIndex = 0;
  let failureRange = [0, 0];
  let killIndex = Infinity;
  let confirmedIndex = 0;
  let kill: { device: FakeServices; confirmedIndex: number } | undefined;

  const services = interceptOperations(device, (name, [, destinationPath]) => {
    operationIndex += 1;
    if (operationIndex === killIndex) {
      // The killed run continues on the original device, so that `history`
      // also gets a replacement that was stored but not yet dispatched.
      kill = { device: copyDevice(device), confirmedIndex };
    }
    if (operationIndex > failureRange[0] && operationIndex <= failureRange[1]) {
      if (name === 'copy' && !device.files.hasPath(destinationPath)) {
        device.files.setBytes(destinationPath, Buffer.from('partial'));
      }
      throw new Error(`Injected fault (operation=${name})`);
    }
  });
  const store = await launchStore(services);

  /** Every state of the records. The user saw `history[confirmedIndex]` saved. */
  const history = [selectRecords(store.getState())];
  store.subscribe(() => {
    const records = selectRecords(store.getState());
    if (records !== history.at(-1)) {
      history.push(records);
    }
  });

  function confirmState(index: number) {
    confirmedIndex = Math.max(confirmedIndex, index);
  }

  return {
    services,
    store,
    getRecords: () => selectRecords(store.getState()),
    isKilled: () => kill !== undefined,

    scheduleFailures(skipCount: number, failureCount: number) {
      const startIndex = operationIndex + skipCount;
      failureRange = [startIndex, startIndex + failureCount];
    },

    scheduleKill(skipCount: number) {
      killIndex = kill ? killIndex : operationIndex + skipCount + 1;
    },

    advanceDays(dayCount: number) {
      device.setCurrentTime(
        new Date(device.getCurrentTime().getTime() + dayCount * DAY_MS),
      );
      store.dispatch(deviceStateRead(readDeviceState(device)));
    },

    async applyRule<Input>(rule: Rule<Input>, input: Input) {
      let resultIndex = 0;
      const { status } = await store.dispatch(
        applyRule((ruleInput: Input, context) => {
          resultIndex = history.length;
          return rule(ruleInput, context);
        }, input),
      );
      if (status === 'saved') {
        confirmState(resultIndex);
      }
      return status;
    },

    async retryWrite() {
      const currentIndex = history.length - 1;
      const { status } = await store.dispatch(retryWrite());
      if (status === 'saved') {
        confirmState(currentIndex);
      }
      return status;
    },

    /** Runs a restore or an import, which rejects unless it is stored. */
    async applyReplacement(thunk: AppThunk<Promise<unknown>>) {
      const resultIndex = history.length;
      await store.dispatch(thunk);
      confirmState(resultIndex);
    },

    /** Returns the device and the states that its next launch may load. */
    stop() {
      if (kill) {
        return {
          device: kill.device,
          allowedStates: history.slice(kill.confirmedIndex),
        };
      }
      return {
        device: copyDevice(device),
        allowedStates: selectHasWriteFailed(store.getState())
          ? history.slice(confirmedIndex, -1)
          : history.slice(-1),
      };
    },
  };
}
