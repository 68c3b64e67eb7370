import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import { Icon, type IconName } from '@app/components/Icon';
import { Touchable } from '@app/components/Touchable';
import { useFormatter } from '@app/hooks/useFormatter';
import { useScreenSelector } from '@app/hooks/useScreenSelector';
import { selectToday } from '@app/redux/selectors';
import {
  COMPACT_FONT_SCALE,
  getTint,
  RADII,
  SPACING,
  type Tone,
} from '@app/theme/tokens';
import { usePalette } from '@app/theme/usePalette';
import { AGENDA_PREDICATES, type AgendaFilter } from '@data/events/agenda';

import { selectOpenEvents } from '../selectors';

const TILES: {
  filter: AgendaFilter;
  label: string;
  icon: IconName;
  tone: Tone;
}[] = [
  {
    filter: 'goingOut',
    label: 'Going out',
    icon: 'truck-outline',
    tone: 'accent',
  },
  {
    filter: 'dueBack',
    label: 'Due back',
    icon: 'keyboard-return',
    tone: 'info',
  },
  {
    filter: 'overdue',
    label: 'Overdue',
    icon: 'alert-circle-outline',
    tone: 'danger',
  },
];

interface AgendaTilesProps {
  selectedFilter: AgendaFilter | undefined;
  onChange: (filter: AgendaFilter | undefined) => void;
}

/** Today's counts. Each tile toggles its filter. */
export function AgendaTiles({
  selectedFilter,
  onChange,
}: AgendaTilesProps): ReactElement | null {
  const palette = usePalette();
  const { formatNumber, formatCount } = useFormatter();
  const events = useScreenSelector(selectOpenEvents);
  const today = useScreenSelector(selectToday);
  const tiles = TILES.map(tile => ({
    ...tile,
    count: events.filter(event => AGENDA_PREDICATES[tile.filter](event, today))
      .length,
  }));
  if (tiles.every(tile => tile.count === 0)) {
    return null;
  }

  return (
    <View style={styles.tiles}>
      {tiles.map(({ filter, label, icon, tone, count }) => {
        const isSelected = filter === selectedFilter;
        return (
          <Touchable
            key={filter}
            role="checkbox"
            aria-label={`${label}, ${formatCount(count, 'event')}`}
            aria-checked={isSelected}
            onPress={() => onChange(isSelected ? undefined : filter)}
            style={[
              styles.tile,
              isSelected
                ? {
                    backgroundColor: getTint(palette, tone),
                    borderColor: palette[tone],
                  }
                : {
                    backgroundColor: palette.surface,
                    borderColor: palette.surface,
                  },
            ]}
          >
            <View style={styles.count}>
              <AppText
                variant="title"
                color={count > 0 ? 'textPrimary' : 'textSecondary'}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {formatNumber(count)}
              </AppText>
              <Icon
                name={icon}
                size={20}
                color={count > 0 ? tone : 'textSecondary'}
              />
            </View>
            <AppText
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: SPACING.sm, marginTop: SPACING.md },
  tile: {
    flex: 1,
    gap: 2,
    paddingHorizontal: 10,
    paddingVertical: SPACING.sm,
    borderWidth: 2,
    borderRadius: RADII.card,
  },
  count: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
