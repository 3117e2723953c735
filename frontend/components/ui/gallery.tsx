import { useState } from 'react';
import { useContentWidth } from './layout';
import { Photo } from './photo';
import { Slides } from './slides';

interface GalleryProps {
  urls: string[];
  aspect: number;
  label: string;
  /** The page's, unless given. */
  width?: number;
}

/** Photos to swipe through, each shown whole. */
export function Gallery({ urls, aspect, label, width: given }: GalleryProps) {
  const contentWidth = useContentWidth();
  const width = given ?? contentWidth;
  const [shown, setShown] = useState(0);
  return (
    <Slides
      count={urls.length}
      renderSlide={(index, size) => <Photo url={urls[index]} {...size} />}
      width={width}
      height={Math.round(width / aspect)}
      label={label}
      shown={shown}
      onShow={setShown}
    />
  );
}
