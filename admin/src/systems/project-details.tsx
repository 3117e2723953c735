import { labelProps, PALETTES, pathProps, projectDrawing, projectFacts, type ProjectAttachment } from '@doors/domain';
import { Box, Stack, Typography, useTheme } from '@mui/material';
import { Facts } from '../parts/page';
import { useLanguage } from '../words/wording';

/** What came with a request for a project: its figures and its drawing, as the shopper saw them. */
export function ProjectDetails({ attachment }: { attachment: ProjectAttachment }) {
  const language = useLanguage();
  const colors = PALETTES[useTheme().palette.mode];
  const { title, diagram } = projectDrawing(attachment, language) ?? {};
  return (
    <Stack direction="row" flexWrap="wrap" gap={4} alignItems="flex-start">
      <Box flex="1 1 300px" minWidth={0}>
        <Facts rows={projectFacts(attachment, language)} />
      </Box>
      {diagram && (
        <Stack gap={1} flex={`0 1 ${diagram.width}px`}>
          <Typography variant="h3">{title}</Typography>
          <svg role="img" aria-label={title} viewBox={`0 0 ${diagram.width} ${diagram.height}`}>
            {diagram.shapes.map((shape, at) => (
              <path key={at} {...pathProps(shape, colors)} />
            ))}
            {diagram.labels?.map((label, at) => (
              <text key={at} {...labelProps(label, colors)}>
                {label.text}
              </text>
            ))}
          </svg>
        </Stack>
      )}
    </Stack>
  );
}
