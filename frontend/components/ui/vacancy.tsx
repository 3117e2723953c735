import { Block } from './bare';
import { ActionButton } from './buttons';
import { Glyph, type GlyphName } from './glyph';
import { SPACE, themed } from './tokens';
import { Txt } from './txt';

const useSheet = themed(() => ({
  box: { alignItems: 'center', gap: SPACE.s, paddingVertical: SPACE.huge, paddingHorizontal: SPACE.xl },
  action: { marginTop: SPACE.l, minWidth: 180 },
}));

interface VacancyProps {
  icon: GlyphName;
  title: string;
  hint?: string;
  action?: { label: string; onPress: () => void; busy?: boolean };
}

/** An empty, missing or failed screen: what happened, and a way on. */
export function Vacancy({ icon, title, hint, action }: VacancyProps) {
  const sheet = useSheet();
  return (
    <Block style={sheet.box}>
      <Glyph name={icon} size={56} color="inkFaint" />
      <Txt kind="heading" role="heading" aria-level={2} center>
        {title}
      </Txt>
      {hint ? (
        <Txt kind="small" color="inkSecond" center>
          {hint}
        </Txt>
      ) : null}
      {action && <ActionButton {...action} style={sheet.action} />}
    </Block>
  );
}
