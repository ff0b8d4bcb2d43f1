// The header and rows of a read-only table inside a DividedCard.

import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { isLongName } from '@/lib/textWidth';
import { MAX_SCREEN_WIDTH, SPACING } from '@/theme';

import { Column, FlexItem, JustifiedRow, Row } from './Flex';
import { ProportionBar, SeriesDot } from './ProportionBar';
import { Text } from './Text';

const MIN_NAME_WIDTH = 92;

type TableHeadingProps = { title: string; columnLabel?: string; barValues?: readonly number[] };

export function TableHeading({ title, columnLabel, barValues }: TableHeadingProps): ReactNode {
  return (
    <Column style={styles.heading}>
      <JustifiedRow>
        <Text role="heading" variant="label">
          {title}
        </Text>
        {columnLabel !== undefined && <Text variant="label">{columnLabel}</Text>}
      </JustifiedRow>
      {barValues && <ProportionBar values={barValues} />}
    </Column>
  );
}

type NameCellProps = {
  name: string;
  nameSuffix?: ReactNode;
  detail?: string;
  /** Shows the color of this segment of the heading's bar. */
  seriesIndex?: number;
};

const NameCell = memo(function NameCell({
  name,
  nameSuffix,
  detail,
  seriesIndex,
}: NameCellProps): ReactNode {
  return (
    <FlexItem basis={isLongName(name) ? MAX_SCREEN_WIDTH : MIN_NAME_WIDTH} style={styles.nameCell}>
      {seriesIndex !== undefined && <SeriesDot seriesIndex={seriesIndex} />}
      <FlexItem>
        <Row gap={5}>
          <Text variant="bodyBold">{name}</Text>
          {nameSuffix}
        </Row>
        {detail !== undefined && (
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        )}
      </FlexItem>
    </FlexItem>
  );
});

/** `children` are the values. They move below the name when both do not fit on one line. */
export function TableRow({
  children,
  ...nameProps
}: NameCellProps & { children: ReactNode }): ReactNode {
  return (
    <JustifiedRow style={styles.row}>
      <NameCell {...nameProps} />
      <View style={styles.valueCells}>{children}</View>
    </JustifiedRow>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.cardPadding, paddingTop: 14, paddingBottom: 12 },
  row: { paddingHorizontal: SPACING.cardPadding, paddingVertical: 11 },
  nameCell: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  valueCells: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 8,
    marginLeft: 'auto',
  },
});
