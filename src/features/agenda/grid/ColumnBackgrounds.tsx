import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TimeRange } from '@/services/api/generated';
import { createStyleHook } from '@/theme/create-style-hook';
import { HatchedArea } from '../timeline/HatchedArea';
import {
  listFramesOutsideOpening,
  toVerticalFrame,
} from '../timeline/time-scale';
import type { DayLayout } from './day-layout';

interface ColumnBackgroundsProps {
  layout: DayLayout;
  opening: TimeRange | null;
}

/** Each column's left border and closed time. */
export function ColumnBackgrounds({
  layout: { scale, resources, columnWidth: width },
  opening,
}: ColumnBackgroundsProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const framesOutsideOpening = listFramesOutsideOpening(scale, opening);

  return resources.map(({ id, closedRanges }, columnIndex) => {
    const left = columnIndex * width;
    return (
      <Fragment key={id}>
        {framesOutsideOpening.map((frame) => (
          <HatchedArea
            key={frame.top}
            frame={{ ...frame, left, width }}
            label={t('common.closed')}
          />
        ))}
        {closedRanges.map((range) => (
          <HatchedArea
            key={range.start}
            frame={{ ...toVerticalFrame(scale, range), left, width }}
            label={range.label || t(`agenda.closedRange.${range.kind}`)}
          />
        ))}
        <View style={[styles.border, { left }]} />
      </Fragment>
    );
  });
}

const useStyles = createStyleHook(({ palette }) => ({
  border: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 1,
    backgroundColor: palette.border,
    pointerEvents: 'none',
  },
}));
