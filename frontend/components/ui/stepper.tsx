import { QUANTITY, within } from '@doors/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '@/hooks/use-locale';
import { haptics } from '@/services/device/haptics';
import { toast } from '@/stores/toast';
import { RoundButton } from './buttons';
import { Row } from './row';
import { RADIUS, makeStyles } from './tokens';
import { Txt } from './txt';

const useStyles = makeStyles((colors) => ({
  stepper: { gap: 0, borderRadius: RADIUS.m, backgroundColor: colors.inset },
  step: { backgroundColor: 'transparent' },
  count: { minWidth: 26 },
}));

interface StepperProps {
  label: string;
  down: { label: string; disabled?: boolean; onPress: () => void };
  up: StepperProps['down'];
  /** The value. */
  children: ReactNode;
}

export function Stepper({ label, down, up, children }: StepperProps) {
  const styles = useStyles();
  return (
    <Row role="group" aria-label={label} style={styles.stepper}>
      <RoundButton icon="remove" style={styles.step} {...down} />
      {children}
      <RoundButton icon="add" style={styles.step} {...up} />
    </Row>
  );
}

interface QuantityProps {
  value: number;
  onChange: (value: number) => void;
  disabled?: boolean;
}

export function QuantityStepper({ value, onChange, disabled }: QuantityProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { fault } = useLocale();
  const step = (by: number) => {
    if (!within(value + by, QUANTITY)) return toast({ text: fault('quantity_range') ?? '', tone: 'bad' });
    haptics.choice();
    onChange(value + by);
  };
  return (
    <Stepper
      label={t('common.quantity')}
      down={{ label: t('common.fewer'), disabled: disabled || value <= QUANTITY.min, onPress: () => step(-1) }}
      up={{ label: t('common.more'), disabled, onPress: () => step(1) }}
    >
      <Txt kind="strong" center testID="quantity" aria-live="polite" style={styles.count}>
        {value}
      </Txt>
    </Stepper>
  );
}
