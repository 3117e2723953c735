import { clampQuantity, QUANTITY, within } from '@doors/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLocale } from '@/hooks/use-locale';
import { haptics } from '@/services/device/haptics';
import { toast } from '@/stores/toast';
import { RoundButton } from './buttons';
import { Row } from './row';
import { FONTS, makeStyles, RADIUS, TARGET } from './tokens';

const useStyles = makeStyles((colors) => ({
  stepper: { gap: 0, borderRadius: RADIUS.m, backgroundColor: colors.inset },
  step: { backgroundColor: 'transparent' },
  count: {
    width: TARGET,
    height: TARGET,
    padding: 0,
    borderRadius: RADIUS.s,
    textAlign: 'center',
    fontFamily: FONTS.semibold,
    fontSize: 16,
    color: colors.ink,
  },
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
      <RoundButton icon="remove" repeats style={styles.step} {...down} />
      {children}
      <RoundButton icon="add" repeats style={styles.step} {...up} />
    </Row>
  );
}

interface QuantityProps {
  value: number;
  onChange: (value: number) => void;
  /** Takes the buttons' steps in place of `onChange`, for a value that is slow to come back. */
  onStep?: (step: number) => void;
  disabled?: boolean;
}

export function QuantityStepper({ value, onChange, onStep, disabled }: QuantityProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { fault } = useLocale();
  const [typing, setTyping] = useState<string | null>(null);
  useAnnouncement(`${t('common.quantity')}: ${value}`, { changesOnly: true });
  const sayLimit = () => toast({ text: fault('quantity_range') ?? '', tone: 'bad' });

  const step = (by: number) => {
    setTyping(null);
    if (!within(value + by, QUANTITY)) return sayLimit();
    haptics.choice();
    if (onStep) onStep(by);
    else onChange(value + by);
  };
  // Each keystroke counts at once, since a phone's number pad has no key that ends the typing.
  const type = (text: string) => {
    if (text.trim() === '') return setTyping('');
    if (!/^\d+$/.test(text.trim())) return sayLimit();
    const quantity = clampQuantity(Number(text));
    if (quantity !== Number(text)) sayLimit();
    setTyping(String(quantity));
    onChange(quantity);
  };

  return (
    <Stepper
      label={t('common.quantity')}
      down={{ label: t('common.fewer'), disabled: disabled || value <= QUANTITY.min, onPress: () => step(-1) }}
      up={{ label: t('common.more'), disabled, onPress: () => step(1) }}
    >
      <TextInput
        testID="quantity"
        aria-label={t('common.quantity')}
        inputMode="numeric"
        enterKeyHint="done"
        selectTextOnFocus
        maxFontSizeMultiplier={1.6}
        readOnly={disabled}
        value={typing ?? String(value)}
        onChangeText={type}
        onBlur={() => setTyping(null)}
        style={styles.count}
      />
    </Stepper>
  );
}
