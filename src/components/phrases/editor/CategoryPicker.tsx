import { useState, type ReactNode } from 'react';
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

interface BoxProps extends Props {
  label: string;
  /** The last stands for any value that is not among them. */
  options: { value: string; title: string; leading?: ReactNode }[];
}

function OptionBox({ label, options, value, onChange }: BoxProps) {
  const [open, setOpen] = useState(false);
  const current = options.find((option) => option.value === value) ?? options[options.length - 1];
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

export function CategoryBox(props: Props) {
  const { t } = useTranslation();
  return <OptionBox {...props} label={t('phrases.editor.category')} options={useCategoryOptions()} />;
}

/** The category that a tile of the category `from` opens. The value for none is ''. */
export function TargetBox({ from, ...props }: Props & { from: string }) {
  const { t } = useTranslation();
  const others = useCategoryOptions().filter(({ value }) => value !== from && value !== UNSORTED_ID);
  const none = { value: '', title: t('common.none') };
  return <OptionBox {...props} label={t('phrases.opens.category')} options={[...others, none]} />;
}
