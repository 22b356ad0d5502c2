import { useState } from 'react';

import { Button, flex, Row } from '@/components/ui';
import { LANGUAGES } from '@/lib/languages';
import { useSettings } from '@/runtime/context';
import { languagesOf } from '@/services/speech';

/** Which of the user's languages a list shows, and the buttons that change it if there are two. */
export function useLanguageTabs() {
  const langs = languagesOf(useSettings('profile'));
  const [picked, setPicked] = useState(langs[0]);
  const lang = langs.includes(picked) ? picked : langs[0];
  const tabs = langs.length > 1 && (
    <Row wrap>
      {langs.map((tag) => (
        <Button
          key={tag}
          label={LANGUAGES[tag].ownName}
          lang={tag}
          selected={tag === lang}
          onSelect={() => setPicked(tag)}
          style={flex.grow}
        />
      ))}
    </Row>
  );
  return { lang, tabs };
}
