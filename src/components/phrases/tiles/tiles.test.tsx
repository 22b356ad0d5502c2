import { DRAWINGS } from '@assets/symbols';
import { startBoard } from '@test/phrases';
import { act, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { readFileSync } from 'node:fs';
import { Path } from 'react-native-svg';

import { createApp } from '@/runtime/app';
import { AppContext, WorkspaceContext } from '@/runtime/context';
import { svgOf } from '@/services/symbols/packs';

import { Drawing } from './Drawing';
import { Picture } from './pictures';

test('a photo shows as soon as its file arrives', async () => {
  const app = await startBoard();
  const file = { bytes: Uint8Array.of(1, 2, 3), type: 'image/png' };
  const imageKey = await app.device.crypto.sha256(file.bytes);
  render(
    <AppContext value={createApp(app)}>
      <WorkspaceContext value={app}>
        <Picture symbol={null} imageKey={imageKey} />
      </WorkspaceContext>
    </AppContext>,
  );
  await act(() => app.clock.advance(0));
  expect(screen.UNSAFE_queryByType(Image)).toBeNull();
  await act(() => app.media.add(file));
  expect(screen.UNSAFE_getByType(Image).props.source).toEqual({ uri: `media:${imageKey}` });
});

test('a phone draws every path of the minified symbols', () => {
  for (const drawing of Object.values<string>(JSON.parse(readFileSync(String(DRAWINGS[2]), 'utf8')))) {
    render(<Drawing svg={svgOf(drawing)} />);
    expect(screen.UNSAFE_queryAllByType(Path)).toHaveLength(drawing.split('<path').length - 1);
  }
});
