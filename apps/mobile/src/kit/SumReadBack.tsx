import { type Currency, fromCents, toCents, toThousandths, totalCents } from '@horti/core';
import type { ReactNode } from 'react';
import { useFormat } from '../platform/index.ts';
import { Stack } from './layout.tsx';
import { Text } from './Text.tsx';
import { RADIUS, SPACE, useTheme } from './theme.ts';

interface Props {
  quantity: string;
  unit: string;
  pricePerUnit: string;
  currency: Currency;
  /** What the total means for this user, such as the fee. */
  note?: string;
}

/** Every commitment shows its sum first: "80 boxes of 20 kg × R$ 45,50 = R$ 3.640,00". */
export function SumReadBack({ quantity, unit, pricePerUnit, currency, note }: Props): ReactNode {
  const format = useFormat();
  const { fill, ink } = useTheme().tones.brand;
  const total = fromCents(totalCents(toThousandths(quantity), toCents(pricePerUnit)));
  return (
    <Stack gap="xs" style={{ backgroundColor: fill, borderRadius: RADIUS.md, padding: SPACE.lg }}>
      <Text colour={ink}>{`${format.quantity(quantity, unit)} × ${format.money(pricePerUnit, currency)} = `}</Text>
      <Text variant="display" figures colour={ink}>
        {format.money(total, currency)}
      </Text>
      {note !== undefined && (
        <Text variant="small" colour={ink}>
          {note}
        </Text>
      )}
    </Stack>
  );
}
