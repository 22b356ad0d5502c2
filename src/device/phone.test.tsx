// The phones' own device code, over stand-ins for the native modules.
import { renderHook } from '@testing-library/react-native';
import { AudioModule, setAudioModeAsync } from 'expo-audio';
import { useKeyEventListener } from 'expo-key-event';
import * as Speech from 'expo-speech';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

import { fakeClock } from '@test/fakes/clock';
import { fakeDevice } from '@test/fakes/device';
import {
  androidVoice,
  DANIEL,
  fakeAndroidSpeech,
  fakeAppleSpeech,
  PERSONAL_VOICE,
} from '@test/fakes/speechModules';
import { startRuntime } from '@test/runtime';

import { createKeyListeners } from './input/keyListeners';
import { useKeys } from './input/useKeys';
import { startRecording } from './media/recorder';
import { createSound } from './sound';
import { findSpeechModule } from './sound/speechModule';
import { createSqlite } from './sqlite';

jest.mock('./sound/speechModule');
jest.mock('expo-key-event', () => ({ useKeyEventListener: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
  VoiceQuality: { Enhanced: 'Enhanced' },
}));
jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  IOSOutputFormat: {},
  RecordingPresets: { HIGH_QUALITY: {} },
  requestRecordingPermissionsAsync: async () => ({ granted: true }),
  setAudioModeAsync: jest.fn(),
}));

const on = (platform, tests) => Platform.OS === platform && describe(platform, tests);

async function start(makeModule) {
  const clock = fakeClock();
  const module = makeModule(clock);
  jest.mocked(findSpeechModule).mockReturnValue(module);
  jest.mocked(Speech.getAvailableVoicesAsync).mockResolvedValue((module ?? fakeAppleSpeech(clock)).voices);
  const app = await startRuntime({ clock, device: { ...fakeDevice(clock), sound: createSound(clock) } });
  await clock.advance(3000);
  const say = async (text, ms = 1000) =>
    (await Promise.all([app.speech.speak(text, 'en'), clock.advance(ms)]))[0];
  const listed = () =>
    app.speech.voices.store.getState().voices.map(({ name, source }) => `${name}: ${source}`);
  return { ...app, module, say, listed };
}

async function record(inputs) {
  const recorder = {
    uri: 'file:///take.wav',
    prepareToRecordAsync: async () => undefined,
    getAvailableInputs: () => inputs.map((uid) => ({ uid })),
    setInput: jest.fn(),
    record() {},
  };
  jest.mocked(AudioModule.AudioRecorder).mockImplementation(() => recorder);
  await startRecording();
  return recorder.setInput.mock.calls.flat();
}

on('android', () => {
  const android = (engines = { google: [androidVoice('anna')] }) =>
    start((clock) => fakeAndroidSpeech(clock, engines));

  test('an engine that disconnected is bound again, and the same press is heard', async () => {
    const { module, say, notices } = await android();
    module.states.clear();
    expect(await say('Hello')).toBe('spoken');
    expect(module.heard).toMatchObject([{ text: 'Hello', engine: 'google', voice: 'anna' }]);
    expect(notices.store.getState().latest).toBeNull();
  });

  test('what is stopped while its engine is being bound is never said', async () => {
    const { module, speech, clock } = await android();
    module.states.clear();
    void speech.speak('Not this', 'en');
    await clock.advance(100);
    speech.stop();
    await clock.advance(1000);
    expect(module.heard).toEqual([]);
  });

  test('an engine that hangs costs one message, not a restart', async () => {
    const { module, say } = await android();
    module.states.set('google', 'hung');
    expect([await say('One', 5000), await say('Two')]).toEqual(['unspoken', 'spoken']);
  });

  test('the voices of a newly installed engine are listed after the system’s, and speak', async () => {
    const { module, speech, clock, listed, say } = await android();
    module.engines.banked = [androidVoice('anna', { enhanced: true })];
    await Promise.all([speech.voices.refresh(), clock.advance(200)]);
    expect(listed()).toEqual(['anna: device', 'anna (BANKED): device']);
    await speech.voices.choose('en', 'banked/anna');
    await say('Hello');
    expect(module.heard).toMatchObject([{ engine: 'banked', voice: 'anna' }]);
  });

  test('a slow engine holds up no other, and is listed when it is ready', async () => {
    const { clock, listed } = await start((time) => {
      const module = fakeAndroidSpeech(time, { google: [androidVoice('anna')], slow: [androidVoice('ben')] });
      module.bindingMs.slow = 8000;
      return module;
    });
    expect(listed()).toHaveLength(1);
    await clock.advance(5000);
    expect(listed()).toHaveLength(2);
  });

  test('a voice that is not installed is left out, and an online one is marked whatever its name', async () => {
    const voices = [
      androidVoice('absent-local', { installed: false }),
      androidVoice('cloud', { network: true }),
    ];
    const { speech, listed } = await android({ google: voices });
    expect([listed(), speech.voices.voiceFor('en')]).toEqual([['cloud: network'], null]);
  });

  test('a voice that release 1.0.0 stored, with no engine, is still the choice', async () => {
    const { speech } = await android({ google: [androidVoice('anna'), androidVoice('ben')] });
    await speech.voices.choose('en', 'ben');
    expect(speech.voices.voiceFor('en').id).toBe('google/ben');
  });

  test('neither starting nor recording sets the audio mode, which would switch the speakerphone on', async () => {
    await android();
    await record([]);
    expect(setAudioModeAsync).not.toHaveBeenCalled();
  });
});

on('ios', () => {
  test('a Personal Voice is listed once it has been asked for, and then speaks', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue('17.4');
    const { module, speech, say } = await start(fakeAppleSpeech);
    await say('Before');
    expect(await speech.voices.requestPersonal()).toMatchObject([{ name: 'My voice' }]);
    await say('After');
    expect(module.heard).toMatchObject([{ voice: DANIEL }, { voice: PERSONAL_VOICE }]);
  });

  test.each([
    [0.5, 0.5],
    [1.3, 1.1],
    [2, 1.33],
  ])('a rate of %s is %s on Apple’s scale', async (speechRate, sent) => {
    const { module, library, say } = await start(fakeAppleSpeech);
    await library.saveSettings('profile', { speechRate });
    await say('Hello');
    expect(module.heard[0].rate).toBeCloseTo(sent);
    expect(setAudioModeAsync).toHaveBeenLastCalledWith(expect.objectContaining({ playsInSilentMode: true }));
  });

  test('a recording takes a wired or the built-in microphone, never a paired one', async () => {
    const paired = '00:11:22:33:44:55-tsco';
    expect(await record([paired, 'Built-In Microphone'])).toEqual(['Built-In Microphone']);
    expect(await record([paired, 'Built-In Microphone', 'Wired Microphone'])).toEqual(['Wired Microphone']);
  });
});

test('an app built without our native module speaks through expo-speech', async () => {
  const { speech, device } = await start(() => null);
  void speech.speak('Hello', 'en');
  expect(Speech.speak).toHaveBeenCalledWith('Hello', expect.objectContaining({ voice: DANIEL, pitch: 1 }));
  expect(device.sound.requestPersonalVoice).toBeUndefined();
});

test('each opening of a database gets a handle of its own', async () => {
  await createSqlite().open('sayleaf.db');
  expect(openDatabaseAsync).toHaveBeenCalledWith('sayleaf.db', { useNewConnection: true });
});

test('a switch that sends the numpad’s Enter counts as Enter, unless it was set up by its number', () => {
  const key = Platform.select({ ios: '88', android: '160' });
  const listeners = createKeyListeners();
  const hear = jest.fn();
  listeners.add(hear);
  jest.mocked(useKeyEventListener).mockReturnValue({ startListening() {}, stopListening() {} });
  renderHook(() => useKeys(listeners, { place: '/', keepsFocus: false }));
  jest.mocked(useKeyEventListener).mock.lastCall[0]({ key, eventType: 'press' });
  expect(hear.mock.lastCall[0].code).toBe('Enter');
  hear.mockReturnValue(true);
  jest.mocked(useKeyEventListener).mock.lastCall[0]({ key, eventType: 'press' });
  expect(hear.mock.lastCall[0].code).toBe(key);
});
