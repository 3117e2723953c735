import { QUANTITY, within } from '@doors/domain';
import { useWords } from '@/hooks/use-words';
import { feel } from '@/services/device/haptics';
import { RoundButton } from './buttons';
import { Row } from './surfaces';
import { toast } from './toast';
import { ROUND, themed } from './tokens';
import { Txt } from './txt';

const useSheet = themed((colors) => ({
  stepper: { gap: 0, borderRadius: ROUND.m, backgroundColor: colors.inset },
  step: { backgroundColor: 'transparent' },
  count: { minWidth: 26 },
}));

interface StepperProps {
  value: number;
  onChange: (value: number) => void;
  disabled?: boolean;
}

export function QuantityStepper({ value, onChange, disabled }: StepperProps) {
  const sheet = useSheet();
  const { t, fault } = useWords();
  const step = (by: number) => {
    if (!within(value + by, QUANTITY)) return toast({ text: fault('quantity_range') ?? '', tone: 'bad' });
    feel.choice();
    onChange(value + by);
  };
  return (
    <Row role="group" aria-label={t('common.quantity')} style={sheet.stepper}>
      <RoundButton
        icon="remove"
        label={t('common.fewer')}
        disabled={disabled || value <= QUANTITY.min}
        style={sheet.step}
        onPress={() => step(-1)}
      />
      <Txt kind="strong" center testID="quantity" aria-live="polite" style={sheet.count}>
        {value}
      </Txt>
      <RoundButton icon="add" label={t('common.more')} disabled={disabled} style={sheet.step} onPress={() => step(1)} />
    </Row>
  );
}
