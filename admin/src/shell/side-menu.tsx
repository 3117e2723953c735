import AlternateEmail from '@mui/icons-material/AlternateEmailOutlined';
import Category from '@mui/icons-material/CategoryOutlined';
import Chat from '@mui/icons-material/ChatBubbleOutline';
import DoorFront from '@mui/icons-material/DoorFrontOutlined';
import DoorSliding from '@mui/icons-material/DoorSlidingOutlined';
import Handyman from '@mui/icons-material/HandymanOutlined';
import History from '@mui/icons-material/History';
import Home from '@mui/icons-material/HomeOutlined';
import Logout from '@mui/icons-material/Logout';
import Mail from '@mui/icons-material/MailOutline';
import Newspaper from '@mui/icons-material/NewspaperOutlined';
import Palette from '@mui/icons-material/PaletteOutlined';
import PhotoLibrary from '@mui/icons-material/PhotoLibraryOutlined';
import Place from '@mui/icons-material/PlaceOutlined';
import Receipt from '@mui/icons-material/ReceiptLongOutlined';
import TableView from '@mui/icons-material/TableViewOutlined';
import Tune from '@mui/icons-material/Tune';
import { Box, Chip, ListItemButton, Stack } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { NavLink } from 'react-router-dom';
import { useOverview } from '../api/queries';
import { send } from '../api/request';
import { Failure } from '../parts/failure';
import { Brand, Preferences } from './brand';
import { useShellWords, type SectionName } from './words';

const GROUPS: Partial<Record<SectionName, typeof Home>>[] = [
  { '': Home, orders: Receipt, feedback: Chat, mail: Mail },
  { models: DoorFront, options: Palette, doorSystems: DoorSliding, products: Handyman, categories: Category },
  { priceList: TableView, photos: PhotoLibrary, changes: History },
  { stores: Place, news: Newspaper, socialLinks: AlternateEmail, settings: Tune },
];

const ROW = { gap: 1.5, minHeight: 44, fontSize: 14, flexGrow: 0 };

export function SideMenu({ onChoose }: { onChoose?: () => void }) {
  const words = useShellWords();
  const overview = useOverview().data;
  const counts: Record<string, number | undefined> = {
    orders: overview?.newOrders,
    feedback: overview?.newFeedback.total,
    mail: overview?.unsentMail,
  };
  const signOut = useMutation({ mutationFn: () => send('DELETE', 'session'), onSuccess: () => location.reload() });
  return (
    <Stack component="nav" aria-label={words.sections} gap={1.5} p={2} pb={0} width={248} minHeight="100%">
      <Brand />
      {GROUPS.map((group, at) => (
        <div key={at}>
          {Object.entries(group).map(([section, Icon]) => (
            <ListItemButton key={section} component={NavLink} to={`/${section}`} onClick={onChoose} sx={ROW}>
              <Icon fontSize="small" />
              <Box flex={1}>{words.section[section as SectionName]}</Box>
              {Boolean(counts[section]) && <Chip color="primary" label={counts[section]} />}
            </ListItemButton>
          ))}
        </div>
      ))}
      <Box mt="auto" position="sticky" bottom={0} py={1} bgcolor="background.paper" borderTop={1} borderColor="divider">
        <ListItemButton onClick={() => signOut.mutate()} sx={ROW}>
          <Logout fontSize="small" />
          {words.signOut}
        </ListItemButton>
        <Failure error={signOut.error} />
        <Preferences />
      </Box>
    </Stack>
  );
}
