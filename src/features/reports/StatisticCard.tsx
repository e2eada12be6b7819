import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, type TextColor } from '@/components/AppText';
import { Card } from '@/components/Card';
import { useStyles } from './ReportsScreen.styles';

export interface StatisticDetail {
  text: string;
  color: TextColor;
}

interface StatisticCardProps {
  label: string;
  value: string;
  detail?: StatisticDetail;
}

export function StatisticCard({
  label,
  value,
  detail,
}: StatisticCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.statistic}>
      <View
        accessible
        role="group"
        aria-label={`${label}: ${value}${detail ? `, ${detail.text}` : ''}`}
        style={styles.statisticText}
      >
        <AppText variant="caption" color="muted">
          {label}
        </AppText>
        <AppText variant="title" isNumeric>
          {value}
        </AppText>
        {detail && (
          <AppText
            variant="caption"
            weight={detail.color === 'muted' ? 'regular' : 'semibold'}
            color={detail.color}
          >
            {detail.text}
          </AppText>
        )}
      </View>
    </Card>
  );
}
