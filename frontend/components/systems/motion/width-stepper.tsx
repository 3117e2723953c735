import type { Span } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/row';
import { Stepper } from '@/components/ui/stepper';
import { Txt } from '@/components/ui/txt';
import { haptics } from '@/services/device/haptics';
import { useFigures } from '../use-figures';

const STEP_MM = 100;

const styles = StyleSheet.create({ line: { flexWrap: 'wrap', justifyContent: 'space-between' } });

interface WidthStepperProps {
  value: number;
  span: Span;
  onChange: (widthMm: number) => void;
}

/** Steps to the next whole hundred of millimetres. */
export function WidthStepper({ value, span, onChange }: WidthStepperProps) {
  const { t } = useTranslation();
  const { mm } = useFigures();
  const stepTo = (hundreds: number) => {
    haptics.choice();
    onChange(hundreds * STEP_MM);
  };
  return (
    <Row style={styles.line}>
      <Txt kind="small" color="inkSecond">
        {t('systems.figures.leafWidth')}
      </Txt>
      <Stepper
        label={t('systems.figures.leafWidth')}
        down={{
          label: t('systems.motion.narrower'),
          disabled: value <= span.min,
          onPress: () => stepTo(Math.ceil(value / STEP_MM) - 1),
        }}
        up={{
          label: t('systems.motion.wider'),
          disabled: value >= span.max,
          onPress: () => stepTo(Math.floor(value / STEP_MM) + 1),
        }}
      >
        <Txt kind="label" testID="leaf-width" aria-live="polite">
          {mm(value)}
        </Txt>
      </Stepper>
    </Row>
  );
}
