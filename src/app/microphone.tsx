export { MicrophoneScreen as default } from '../features/microphone/MicrophoneScreen';
