import type { StaffOverview } from '@doors/domain';
import { Link } from '@mui/material';
import { Link as RouterLink } from 'react-router-dom';
import { recordPath } from '../api/request';
import { Panel } from '../parts/page';
import { useShellWords } from '../shell/words';
import { wording } from '../words/wording';

const useWords = wording(
  {
    title: 'Invented content that is still public',
    hint: 'Removing the samples leaves these, because you changed or use them. Correct or hide each before you go live.',
    part: {
      record: 'a sample, with an invented name or price',
      phone: 'an invented phone number',
      link: 'an invented address',
      patents: 'invented patents',
      tests: 'invented test reports',
      documents: 'invented documents',
    },
  },
  {
    title: 'Вымышленные данные, которые видят покупатели',
    hint: 'При удалении образцов они остаются, потому что вы их изменили или используете. Исправьте или скройте их до запуска.',
    part: {
      record: 'образец с вымышленным названием или ценой',
      phone: 'вымышленный телефон',
      link: 'вымышленный адрес',
      patents: 'вымышленные патенты',
      tests: 'вымышленные протоколы испытаний',
      documents: 'вымышленные документы',
    },
  },
);

export function InventedContent({ records }: { records: StaffOverview['invented'] }) {
  const words = useWords();
  const { section } = useShellWords();
  if (records.length === 0) return null;
  return (
    <Panel title={words.title} hint={words.hint}>
      <ul style={{ margin: 0, paddingLeft: 20, lineHeight: 2 }}>
        {records.map(({ list, id, name, parts }) => (
          <li key={`${list}/${id}`}>
            {section[list]},{' '}
            <Link component={RouterLink} to={`/${recordPath(list, id)}`} underline="always">
              {name}
            </Link>
            : {parts.map((part) => words.part[part]).join(', ')}
          </li>
        ))}
      </ul>
    </Panel>
  );
}
