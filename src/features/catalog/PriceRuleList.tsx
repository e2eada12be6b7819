import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AddRow } from '@/components/AddRow';
import { Field } from '@/components/Field';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { formatWeeklyPeriod } from '@/features/hours/weekly-period';
import type { PriceRule, Service } from '@/services/api/generated';
import { formatPrice } from '@/utils/money';
import { PriceRuleSheet } from './PriceRuleSheet';

export function PriceRuleList({ service }: { service: Service }): ReactNode {
  const { t } = useTranslation();
  const [editor, setEditor] = useState<{ rule?: PriceRule }>();
  return (
    <Field label={t('catalog.priceRules.title')}>
      <ListGroup>
        {service.priceRules.map((rule) => (
          <ListRow
            key={rule.id}
            title={formatPrice(rule.priceKurus)}
            subtitle={formatWeeklyPeriod(rule)}
            onPress={() => setEditor({ rule })}
          />
        ))}
        <AddRow
          label={t('catalog.priceRules.add')}
          onPress={() => setEditor({})}
        />
      </ListGroup>
      {editor && (
        <PriceRuleSheet
          service={service}
          rule={editor.rule}
          onClose={() => setEditor(undefined)}
        />
      )}
    </Field>
  );
}
