import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Prose, RowWording, SelectorView } from '@/components/ui';
import { turnOn } from '@/services/access';

import { PracticeKeys } from './PracticeKeys';
import type { DraftProps } from './useAccessDraft';
import { usePractice } from './usePractice';

const REMEMBERED = 10;

export function TouchPractice({ draft: { options, keys } }: DraftProps) {
  const { t } = useTranslation();
  const byTouch = useMemo(() => ({ options: { ...options, ...turnOn('touch') }, keys }), [options, keys]);
  const selector = usePractice(byTouch, true);
  const [chosen, setChosen] = useState<string[]>([]);
  return (
    <Card taped>
      <View>
        <RowWording title={t('access.practice.title')} detail={t('access.touch.tryHint')} />
      </View>
      <SelectorView selector={selector}>
        <PracticeKeys onSelect={(face) => setChosen((earlier) => [...earlier, face].slice(-REMEMBERED))} />
      </SelectorView>
      <Prose preset="caption" tone="softInk" aria-live="polite">
        {chosen.length > 0
          ? t('access.touch.selected', { items: chosen.join(' ') })
          : t('access.touch.nothingYet')}
      </Prose>
    </Card>
  );
}
