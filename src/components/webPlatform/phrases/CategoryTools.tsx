import { router } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, flex, Row, TextField, useBox, useWindowShape, type ButtonProps } from '@/components/ui';
import type { Section } from '@/services/phrases';
import { size, space } from '@/theme';

import { useOpenAccount, usePeople } from '../context';
import type { Subject } from './Panel';

const VIEWS = [
  { name: 'table', icon: 'list' },
  { name: 'tiles', icon: 'phrases' },
] as const;
export type ViewName = (typeof VIEWS)[number]['name'];

/** The widths of pane from which Add phrases fits beside the title, and then every tool over the phrases. */
const ROOM = { add: 400, all: 720 };

interface Props {
  section: Section;
  title: ReactNode;
  query: string;
  onQuery(query: string): void;
  view: ViewName;
  onView(view: ViewName): void;
  onOpen(subject: Subject | null): void;
  onNewPhrase(): void;
  onSend(): void;
  arrange: ButtonProps;
  /** While tiles are arranged: what takes the place of the other tools, and the way back. */
  arranging?: { tools: ReactNode; onDone(): void };
  children: ReactNode;
}

/** The title and the tools round a category's phrases, laid out for the room that there is. */
export function CategoryTools(props: Props) {
  const { section, title, query, onQuery, view, onView, onOpen, onNewPhrase, arrange, arranging } = props;
  const { t } = useTranslation();
  const { leaveForm } = useOpenAccount();
  const { people } = usePeople();
  const { short } = useWindowShape();
  const pane = useRef<View>(null);
  const [box, onLayout] = useBox(pane);
  if (!box) return <View ref={pane} style={styles.pane} onLayout={onLayout} />;

  const { width } = box;
  const roomy = width >= ROOM.all;
  const noCategory = query.trim() !== '' || !section.category;

  const open = (subject: Subject | null) => leaveForm(() => onOpen(subject));
  const addList = {
    label: t('webPlatform.list.title'),
    onSelect: () => open({ kind: 'list', id: section.id }),
  };
  const print: ButtonProps = {
    icon: 'print',
    label: t('print.title'),
    disabled: section.phrases.length === 0,
    onSelect: () => leaveForm(() => router.push(`/manage/print?category=${section.id}`)),
  };
  const send: ButtonProps = {
    icon: 'supporter',
    label: t('webPlatform.send.title'),
    disabled: noCategory,
    onSelect: () => leaveForm(props.onSend),
  };
  const sharing = people.length > 0 ? [send] : [];
  const editing: ButtonProps[] = [
    { icon: 'add', label: t('phrases.editor.newPhrase'), onSelect: onNewPhrase },
    ...(width < ROOM.add ? [{ ...addList, icon: 'list' } as const] : []),
    arrange,
    {
      icon: 'edit',
      label: t('phrases.category.edit'),
      disabled: noCategory,
      onSelect: () => open(section.category),
    },
  ];
  const buttons = (tools: ButtonProps[], shape: ButtonProps['shape']) =>
    tools.map((tool) => (
      <Button
        key={tool.label}
        {...tool}
        shape={shape}
        firm
        preset="label"
        style={shape === 'row' && styles.tool}
      />
    ));

  const finding = (
    <Row style={styles.finding}>
      <Row gap="xs" role="radiogroup">
        {VIEWS.map(({ name, icon }) => (
          <Button
            key={name}
            role="radio"
            shape="icon"
            icon={icon}
            label={t(`webPlatform.views.${name}`)}
            checked={name === view}
            onSelect={() => name === view || onView(name)}
          />
        ))}
      </Row>
      <TextField
        kind="search"
        label={t('phrases.search')}
        value={query}
        onChange={onQuery}
        style={flex.fill}
      />
    </Row>
  );

  return (
    <View ref={pane} style={[styles.pane, short && styles.low]} onLayout={onLayout}>
      <Row wrap={roomy} style={styles.line}>
        <View style={[flex.fill, roomy && styles.title]}>{title}</View>
        {short && !roomy && finding}
        {roomy && !arranging && buttons([print, ...sharing], 'row')}
        {arranging ? (
          <Button icon="check" label={t('common.done')} style={styles.main} onSelect={arranging.onDone} />
        ) : (
          width >= ROOM.add && (
            <Button
              {...addList}
              shape={short && !roomy ? 'icon' : 'row'}
              tone="primary"
              preset="strong"
              icon="add"
              style={styles.main}
            />
          )
        )}
      </Row>
      {(roomy || !short) && (
        <Row wrap style={styles.line}>
          {finding}
          {roomy && !arranging && (
            <Row wrap gap="xs" style={flex.shrink}>
              {buttons(editing, 'row')}
            </Row>
          )}
        </Row>
      )}
      {props.children}
      {arranging
        ? arranging.tools
        : !roomy && (
            <Row wrap gap="xs">
              {buttons([...editing, ...sharing], 'stacked')}
            </Row>
          )}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, gap: space.sm, padding: space.lg },
  low: { paddingVertical: space.xs },
  line: { alignItems: 'center' },
  title: { minWidth: 180 },
  finding: { flex: 1, minWidth: 272 },
  tool: { paddingHorizontal: space.md },
  main: { maxWidth: '50%', minHeight: size.target },
});
