import { useTranslation } from 'react-i18next';

import { ChoiceRow, RowCard, ToggleRow, useEditableSettings } from '@/components/ui';
import { KEYBOARD_TYPES, LETTER_ORDERS } from '@/types/enums';
import { SPEAK_AS_TYPED } from '@/types/records';

import { KeyboardTypeChoice, type KeyboardTypeProps } from './KeyboardTypeChoice';

const SYNCED_TYPES = KEYBOARD_TYPES.filter((type) => type !== 'bluetooth');

/** The keyboard settings of a workspace. Only a communicator's own device, `onDevice`, offers Bluetooth. */
export function KeyboardForm({ onDevice }: { onDevice?: KeyboardTypeProps }) {
  const { t } = useTranslation();
  const [profile, changeProfile] = useEditableSettings('profile');
  const [typing, change] = useEditableSettings('typing');
  const typeChoice: KeyboardTypeProps = onDevice ?? {
    types: SYNCED_TYPES,
    value: profile.keyboardType,
    onChange: (keyboardType) => changeProfile({ keyboardType }),
  };
  return (
    <>
      <KeyboardTypeChoice {...typeChoice} />
      <RowCard>
        {typeChoice.value !== 'numeric10' && (
          <ChoiceRow
            title={t('keyboard.order')}
            options={[
              { value: null, title: t('common.automatic'), detail: t('keyboard.automaticOrder') },
              ...LETTER_ORDERS.map((value) => ({ value, title: t(`keyboard.orders.${value}`) })),
            ]}
            value={typing.letterOrder}
            onChange={(letterOrder) => change({ letterOrder })}
          />
        )}
        <ChoiceRow
          title={t('keyboard.asTyped')}
          options={SPEAK_AS_TYPED.map((value) => ({
            value,
            title: value === 'off' ? t('common.off') : t(`keyboard.asTypedUnits.${value}`),
          }))}
          value={typing.speakAsTyped}
          onChange={(speakAsTyped) => change({ speakAsTyped })}
        />
        <ToggleRow
          title={t('keyboard.clearAfter')}
          value={typing.clearAfterSpeaking}
          onChange={(clearAfterSpeaking) => change({ clearAfterSpeaking })}
        />
        <ToggleRow
          title={t('keyboard.suggestSentences')}
          detail={t('keyboard.suggestSentencesDetail')}
          value={typing.suggestSentences}
          onChange={(suggestSentences) => change({ suggestSentences })}
        />
      </RowCard>
    </>
  );
}
