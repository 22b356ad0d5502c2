import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, flex, Row, Screen } from '@/components/ui';
import { useShell } from '@/runtime/context';

import { useBrowserExit } from './useBrowserExit';

export interface EditorHandle {
  /** Asks about unsaved changes. For a host that replaces the editor without leaving its screen. */
  mayLeave(): Promise<boolean>;
}

/** What the place that shows an editor gives it. */
export interface EditorHost {
  /** Shows the title row with Back. Without it the editor is only its fields and buttons. */
  title?: string;
  /** Resolves to whether the record was deleted. A new record has none. */
  onDelete?(): Promise<boolean>;
  /** After a save, a deletion or Back. */
  onClose(): void;
  ref?: Ref<EditorHandle>;
}

interface Props extends EditorHost {
  unsaved: boolean;
  /** Resolves to whether the record was saved. */
  onSave(): Promise<boolean>;
  /** The changes have been saved or given up. The editor waits for this before it closes. */
  onSettled?(): Promise<void>;
  aside?: ReactNode;
  children: ReactNode;
}

export function useDiscardQuestion() {
  const { t } = useTranslation();
  const { dialogs } = useShell();
  return () =>
    dialogs.confirm({
      title: t('phrases.editor.discard'),
      dismissLabel: t('phrases.editor.keepEditing'),
      label: t('phrases.editor.discardChoice'),
      tone: 'danger',
    });
}

export function EditorFrame({
  title,
  unsaved,
  onSave,
  onSettled,
  onDelete,
  onClose,
  ref,
  aside,
  children,
}: Props) {
  const { t } = useTranslation();
  const askToDiscard = useDiscardQuestion();
  const navigation = useNavigation();
  const [saving, setSaving] = useState(false);
  const settled = useRef(false);

  async function settleBy(job: () => Promise<boolean>) {
    settled.current = await job();
    if (settled.current) await onSettled?.();
    return settled.current;
  }

  const mayDiscard = async () => settled.current || !unsaved || askToDiscard();
  const mayLeave = () => settleBy(mayDiscard);
  useImperativeHandle(ref, () => ({ mayLeave }));
  usePreventRemove(unsaved, async ({ data }) => (await mayLeave()) && navigation.dispatch(data.action));

  async function closeAfter(job: () => Promise<boolean>) {
    if (await settleBy(job)) onClose();
  }

  const back = () => void closeAfter(mayDiscard);
  useBrowserExit(() => unsaved && !settled.current, back);

  function save() {
    setSaving(true);
    void closeAfter(onSave).finally(() => setSaving(false));
  }

  return (
    <Screen
      title={title}
      back={back}
      aside={aside}
      footer={
        <Row wrap>
          {onDelete && (
            <Button
              tone="danger"
              label={t('common.delete')}
              style={flex.grow}
              onSelect={() => closeAfter(onDelete)}
            />
          )}
          <Button tone="primary" label={t('common.save')} busy={saving} style={styles.save} onSelect={save} />
        </Row>
      }
    >
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ save: { flexGrow: 6 } });
