import { useState, type ReactNode } from 'react';

import { FormulaTable } from '@/components/FormulaTable';
import { FormulaTotalCard } from '@/components/FormulaTotalCard';
import { PRIMER_FORMULA, PRIMER_STEPS } from '@/data/percentPrimer';
import { createPanTables, createUnitTables, type ReferenceTable } from '@/data/referenceTables';
import { useFormatter } from '@/state/settings';
import { Card, DividedCard } from '@/ui/Card';
import { ChoiceChips, type Choice } from '@/ui/ChoiceChips';
import { Column } from '@/ui/Flex';
import { ScreenBody } from '@/ui/ScreenBody';
import { ScreenLayout } from '@/ui/ScreenLayout';
import { Section } from '@/ui/Section';
import { TableHeading, TableRow } from '@/ui/Table';
import { Text } from '@/ui/Text';

type Topic = 'units' | 'pans' | 'primer';

const TOPIC_CHOICES: Choice<Topic>[] = [
  { value: 'units', label: 'Units' },
  { value: 'pans', label: 'Pans' },
  { value: 'primer', label: "Baker's %" },
];

function ReferenceTables({ tables }: { tables: readonly ReferenceTable[] }): ReactNode {
  return tables.map(({ title, columnLabel, rows }) => (
    <DividedCard key={title}>
      <TableHeading title={title} columnLabel={columnLabel} />
      {rows.map(({ value, ...rowProps }) => (
        <TableRow key={rowProps.name} {...rowProps}>
          <Text variant="number" color="primary">
            {value}
          </Text>
        </TableRow>
      ))}
    </DividedCard>
  ));
}

function PercentPrimer(): ReactNode {
  return (
    <>
      <Card>
        {PRIMER_STEPS.map(({ title, text }) => (
          <Column key={title} gap={2}>
            <Text role="heading" variant="subheading">
              {title}
            </Text>
            <Text variant="small" color="textSecondary">
              {text}
            </Text>
          </Column>
        ))}
      </Card>
      <Section title="Worked example">
        <FormulaTotalCard ingredients={PRIMER_FORMULA} />
      </Section>
      <FormulaTable ingredients={PRIMER_FORMULA} />
    </>
  );
}

export function ReferenceScreen(): ReactNode {
  const formatter = useFormatter();
  const [topic, setTopic] = useState<Topic>('units');
  return (
    <ScreenLayout overline="Tools" title="Reference">
      <ScreenBody>
        <ChoiceChips label="Topic" choices={TOPIC_CHOICES} value={topic} onChange={setTopic} />
        {topic === 'units' && <ReferenceTables tables={createUnitTables(formatter)} />}
        {topic === 'pans' && <ReferenceTables tables={createPanTables(formatter)} />}
        {topic === 'primer' && <PercentPrimer />}
      </ScreenBody>
    </ScreenLayout>
  );
}
