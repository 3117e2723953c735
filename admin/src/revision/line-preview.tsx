import { itemPrice, lineSheet, type PricedItem } from '@doors/domain';
import { Box, Stack } from '@mui/material';
import { AmountRow } from '../inbox/order-line';
import { DoorPicture, Thumb } from '../parts/pictures';
import { useFormats } from '../words/wording';
import { useRevisionWords } from './words';

export function LinePreview({ item }: { item: PricedItem }) {
  const words = useRevisionWords();
  const { language, price } = useFormats();
  if (!item.door) return <Thumb url={item.product?.imageUrl} size={200} />;
  const { parts, fittings } = lineSheet(item, language);
  return (
    <Stack gap={0.5} fontSize={14}>
      <DoorPicture look={item.door.look} height={300} label={item.name} />
      <Box role="status" fontSize={18} fontWeight={700} mt={1}>
        <AmountRow label={words.oneDoor}>{price(itemPrice(item))}</AmountRow>
      </Box>
      <Stack gap={0.5} display={{ xs: 'none', md: 'flex' }}>
        {[...parts, ...fittings].map(({ label, amount }, at) => (
          <AmountRow key={at} label={label}>
            {price(amount)}
          </AmountRow>
        ))}
      </Stack>
    </Stack>
  );
}
