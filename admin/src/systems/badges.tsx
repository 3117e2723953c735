import { badgesOf, moscowDate, claimsOf, expiresSoon, type DoorSystem } from '@doors/domain';
import Verified from '@mui/icons-material/VerifiedUser';
import Award from '@mui/icons-material/WorkspacePremium';
import { Alert, Chip, Stack } from '@mui/material';
import { useWatch } from 'react-hook-form';
import { Hint, Panel } from '../parts/page';
import { useCommonWords } from '../words/common';
import { useFormats } from '../words/wording';
import { useClaimWords } from './words';

type Evidence = Pick<DoorSystem, 'patents' | 'tests'>;

const ICONS = { patented: <Award />, applied: undefined, tested: <Verified /> };

export const expiringPatents = (system: Evidence) =>
  system.patents.filter((patent) => expiresSoon(patent, moscowDate()));

export function Badges({ system }: { system: Evidence }) {
  const words = useClaimWords();
  const { sample } = useCommonWords();
  const badges = badgesOf(claimsOf(system, moscowDate())).map(({ kind, isSample }) => (
    <Chip
      key={kind}
      icon={ICONS[kind]}
      color={ICONS[kind] ? 'primary' : 'default'}
      label={isSample ? `${words[kind]} · ${sample}` : words[kind]}
    />
  ));
  return (
    <Stack direction="row" gap={0.5} flexWrap="wrap" color="text.secondary" fontSize={14}>
      {badges.length > 0 ? badges : words.noBadges}
    </Stack>
  );
}

export function BadgePreview() {
  const words = useClaimWords();
  const { day } = useFormats();
  const system = useWatch() as DoorSystem;
  return (
    <Panel title={words.preview}>
      <div role="status">
        <Badges system={system} />
      </div>
      {expiringPatents(system).map((patent, at) => (
        <Alert key={at} severity="warning">
          {words.expiring(patent.number ?? '', day(patent.expiresOn ?? ''))}
        </Alert>
      ))}
      {system.isSample && (
        <Alert severity="warning" role="note">
          {words.sampleFigures}
        </Alert>
      )}
      <Hint>{words.rule}</Hint>
    </Panel>
  );
}
