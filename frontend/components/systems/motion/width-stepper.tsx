import type { Span } from '@doors/domain';
import { RoundButton } from '@/components/ui/buttons';
import { Row } from '@/components/ui/surfaces';
import { ROUND, themed } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { useWords } from '@/hooks/use-words';
import { feel } from '@/services/device/haptics';
import { useFigures } from '../use-figures';

const STEP_MM = 100;

const useSheet = themed((colors) => ({
  line: { flexWrap: 'wrap', justifyContent: 'space-between' },
  stepper: { gap: 0, borderRadius: ROUND.m, backgroundColor: colors.inset },
  step: { backgroundColor: 'transparent' },
}));

interface WidthStepperProps {
  value: number;
  span: Span;
  onChange: (widthMm: number) => void;
}

/** Steps to the next whole hundred of millimetres. */
export function WidthStepper({ value, span, onChange }: WidthStepperProps) {
  const sheet = useSheet();
  const { t } = useWords();
  const { mm } = useFigures();
  const stepTo = (hundreds: number) => {
    feel.choice();
    onChange(hundreds * STEP_MM);
  };
  return (
    <Row style={sheet.line}>
      <Txt kind="small" color="inkSecond">
        {t('systems.figures.leafWidth')}
      </Txt>
      <Row style={sheet.stepper}>
        <RoundButton
          icon="remove"
          label={t('systems.motion.narrower')}
          disabled={value <= span.min}
          style={sheet.step}
          onPress={() => stepTo(Math.ceil(value / STEP_MM) - 1)}
        />
        <Txt kind="label" testID="leaf-width" aria-live="polite">
          {mm(value)}
        </Txt>
        <RoundButton
          icon="add"
          label={t('systems.motion.wider')}
          disabled={value >= span.max}
          style={sheet.step}
          onPress={() => stepTo(Math.floor(value / STEP_MM) + 1)}
        />
      </Row>
    </Row>
  );
}
