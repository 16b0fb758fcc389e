/** Working stand-ins for the smaller native modules, written from their types and native sources. */
import { phone } from '@/tests/support/fakes/phone';

export const PNG = Buffer.from('89504e470d0a1a0a', 'hex');

export const sqlite = {
  async openDatabaseAsync() {
    const { sql } = phone.connection;
    const prepareAsync = async (source: string) => ({
      async executeAsync(params) {
        if (!/^\s*(SELECT|PRAGMA)/.test(source)) return sql.runAsync(source, params);
        const rows = await sql.getAllAsync(source, params);
        return { getAllAsync: async () => rows };
      },
      finalizeAsync: async () => {},
    });
    return { execAsync: sql.execAsync, prepareAsync };
  },
};

export const secureStore = {
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this device only',
  getItemAsync: (key: string) => phone.connection.secrets.getItem(key),
  async setItemAsync(key: string, value: string, options: object) {
    if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore');
    phone.keychainOptions.push(options);
    await phone.connection.secrets.setItem(key, value);
  },
};

export const sharing = {
  isAvailableAsync: async () => phone.canShare,
  /** Both platforms resolve alike whether the sheet was used or cancelled. */
  async shareAsync(uri: string, options: object) {
    const content = phone.files.get(uri);
    if (!content) throw new Error('Not allowed to read file under given URL.');
    phone.shared.push({ uri, content, options });
    await phone.onSheet(uri);
  },
};

export const viewShot = {
  async captureRef(view: unknown, options: { result: string }) {
    if (phone.isCaptureBroken) throw new Error('The view cannot be captured.');
    phone.captures.push({ view, options });
    return options.result === 'base64' ? PNG.toString('base64') : '/tmp/capture.png';
  },
};

export const speech = {
  getAvailableVoicesAsync: async () => phone.voices,
  speak(text: string, { voice }: { voice: string }) {
    phone.spoken.push({ text, voice });
    phone.speaking.push(text);
  },
  stop: async () => void (phone.speaking = []),
};

export const audio = {
  createAudioPlayer() {
    if (phone.isAudioBroken) throw new Error('No audio device');
    return { seekTo: async () => {}, play: () => void (phone.chimes += 1), pause() {} };
  },
};
