import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceSheet, PickerBox } from '@/components/ui';
import { useRecords } from '@/runtime/context';
import { byOrder } from '@/services/phrases';
import { UNSORTED_ID } from '@/types/records';

import { Picture } from '../tiles/pictures';
import { lookOf } from '../useBoard';

interface Props {
  value: string;
  onChange(categoryId: string): void;
}

/** Unsorted is the last. */
function useCategoryOptions() {
  const { t } = useTranslation();
  return [...[...useRecords('category')].sort(byOrder), null].map((category) => {
    const { name, icon, color } = lookOf(category, t);
    return {
      value: category?.id ?? UNSORTED_ID,
      title: name,
      leading: <Picture symbol={icon} color={color} />,
    };
  });
}

export function CategorySheet(props: Props & { title: string; onClose(): void }) {
  return <ChoiceSheet {...props} options={useCategoryOptions()} />;
}

export function CategoryBox({ value, onChange }: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const options = useCategoryOptions();
  const current = options.find((option) => option.value === value) ?? options[options.length - 1];
  const label = t('phrases.editor.category');
  return (
    <>
      <PickerBox
        label={label}
        title={current.title}
        leading={current.leading}
        onSelect={() => setOpen(true)}
      />
      {open && (
        <CategorySheet
          title={label}
          value={current.value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
