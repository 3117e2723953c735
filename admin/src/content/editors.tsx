import { moscowDate } from '@doors/domain';
import type { ReactNode } from 'react';
import { FigureBox } from '../fields/figure-box';
import { FileBox } from '../fields/file-fields';
import { DateBox, LongTextBox, TextBox, Toggle } from '../fields/text-fields';
import { Columns, Panel } from '../parts/page';
import { RecordEditor } from '../records/record-editor';
import { useCommonWords } from '../words/common';
import type { ContentSection } from './lists';
import { useContentWords } from './words';

interface ContentEditorProps {
  list: ContentSection;
  blank?: object;
  children: ReactNode;
}

function ContentEditor({ list, blank = {}, children }: ContentEditorProps) {
  return (
    <RecordEditor list={list} newTitle={useContentWords()[list].title} blank={blank}>
      <Panel>{children}</Panel>
    </RecordEditor>
  );
}

export function CategoryEditor() {
  const words = useContentWords();
  const common = useCommonWords();
  return (
    <ContentEditor list="categories" blank={{ sort: 0, offeredWithDoor: false }}>
      <TextBox name="name" label={common.name} />
      <FigureBox name="sort" label={words.sort} hint={words.sortHint} kind="count" />
      <Toggle name="offeredWithDoor" label={words.offeredWithDoor} hint={words.offeredWithDoorHint} />
    </ContentEditor>
  );
}

export function StoreEditor() {
  const words = useContentWords();
  const common = useCommonWords();
  return (
    <ContentEditor list="stores">
      <Columns min={280}>
        <TextBox name="name" label={common.name} />
        <TextBox name="city" label={words.city} />
      </Columns>
      <TextBox name="address" label={words.address} />
      <Columns min={280}>
        <FigureBox name="lat" label={words.lat} hint={words.latHint} kind="degrees" />
        <FigureBox name="lon" label={words.lon} hint={words.lonHint} kind="degrees" />
        <TextBox name="hours" label={words.hours} />
        <TextBox name="phone" label={words.phone} type="tel" />
      </Columns>
    </ContentEditor>
  );
}

export function NewsEditor() {
  const words = useContentWords();
  return (
    <ContentEditor list="news" blank={{ date: moscowDate() }}>
      <TextBox name="title" label={words.headline} />
      <DateBox name="date" label={words.date} hint={words.dateHint} />
      <LongTextBox name="body" label={words.body} />
      <FileBox name="coverUrl" label={words.cover} purpose="picture" />
    </ContentEditor>
  );
}

export function SocialLinkEditor() {
  const words = useContentWords();
  return (
    <ContentEditor list="socialLinks">
      <TextBox name="network" label={words.network} hint={words.networkHint} />
      <TextBox name="url" label={words.url} type="url" />
    </ContentEditor>
  );
}
