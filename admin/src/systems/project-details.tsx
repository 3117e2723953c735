import { projectDrawing, projectFacts, type ProjectAttachment } from '@doors/domain';
import { Box, Stack, Typography } from '@mui/material';
import { DiagramPicture } from '../parts/diagram-picture';
import { Facts } from '../parts/page';
import { useLanguage } from '../words/wording';

/** What came with a request for a project: its figures and its drawing. */
export function ProjectDetails({ attachment }: { attachment: ProjectAttachment }) {
  const language = useLanguage();
  const { title, diagram } = projectDrawing(attachment, language) ?? {};
  return (
    <Stack direction="row" flexWrap="wrap" gap={4} alignItems="flex-start">
      <Box flex="1 1 300px" minWidth={0}>
        <Facts rows={projectFacts(attachment, language)} />
      </Box>
      {diagram && (
        <Stack gap={1} minWidth={0}>
          <Typography variant="h3">{title}</Typography>
          <DiagramPicture diagram={diagram} width={diagram.width} label={title} />
        </Stack>
      )}
    </Stack>
  );
}
