import {
  createFakeServices,
  type FakeServices,
} from '@test/fakes/createFakeServices';

/** Receives each file or database call before it runs, and may throw. */
type OperationListener = (name: string, args: unknown[]) => void;

const FILE_OPERATIONS = [
  'read',
  'write',
  'remove',
  'copy',
  'move',
  'exists',
  'listFiles',
  'getSize',
];
const DATABASE_OPERATIONS = [
  'getAllKeys',
  'getMany',
  'setMany',
  'removeMany',
  'clear',
];

function interceptCalls<Service>(
  service: Service,
  names: string[],
  listener: OperationListener,
): Service {
  const methods = names.map(name => [
    name,
    async (...args) => {
      listener(name, args);
      return service[name](...args);
    },
  ]);
  return { ...service, ...Object.fromEntries(methods) };
}

/** Puts the file and database operations of `services` in one sequence. */
export function interceptOperations(
  services: FakeServices,
  listener: OperationListener,
): FakeServices {
  return {
    ...services,
    files: interceptCalls(services.files, FILE_OPERATIONS, listener),
    openDatabase: async name =>
      interceptCalls(
        await services.openDatabase(name),
        DATABASE_OPERATIONS,
        listener,
      ),
  };
}

/** Returns a device with what a kill at this instant would leave in storage. */
export function copyDevice(services: FakeServices): FakeServices {
  const copy = { ...createFakeServices(), createId: services.createId };
  copy.setCurrentTime(services.getCurrentTime());
  copy.databases.addContents(services.databases.getContents());
  for (const path of services.files.listPaths()) {
    copy.files.setBytes(path, services.files.getBytes(path));
  }
  return copy;
}
