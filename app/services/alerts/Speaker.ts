import { Audio } from 'expo-av';
import * as Haptics from 'expo-haptics';
import messageSound from '../../assets/sounds/message.wav';
import orderSound from '../../assets/sounds/order.wav';

const SOUNDS = { ring: orderSound, chime: messageSound };
type SoundName = keyof typeof SOUNDS;

/** The one place that knows `expo-av`. */
export class Speaker {
  private readonly loaded: Partial<Record<SoundName, Promise<Audio.Sound>>> = {};

  /** Rings until `silence`. */
  async ring(): Promise<void> {
    await Promise.all([this.play('ring', true), Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning)]);
  }

  async silence(): Promise<void> {
    await (await this.loaded.ring)?.stopAsync();
  }

  chime(): Promise<void> {
    return this.play('chime', false);
  }

  private async play(name: SoundName, isLooping: boolean): Promise<void> {
    const loading = (this.loaded[name] ??= this.load(name));
    try {
      await (await loading).replayAsync({ isLooping });
    } catch (error) {
      // A sound that failed to load once would stay mute for good.
      delete this.loaded[name];
      await (await loading).unloadAsync();
      throw error;
    }
  }

  private async load(name: SoundName): Promise<Audio.Sound> {
    // A counter's phone is often on silent, and must ring all the same.
    await Audio.setAudioModeAsync({ playsInSilentModeIOS: true });
    return (await Audio.Sound.createAsync(SOUNDS[name])).sound;
  }
}
