import { Txt } from '@/components/ui/txt';

export const ChoiceTitle = ({ title, chosen }: { title: string; chosen: string }) => (
  <Txt kind="strong" role="heading" aria-level={2}>
    {title}{' '}
    <Txt kind="small" color="inkSecond">
      {chosen}
    </Txt>
  </Txt>
);
