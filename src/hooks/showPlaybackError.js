import { showToast } from '../context/toast';
import { SAMPLE_LOAD_FAILED } from '../services/playback/player';

const LOAD_FAILURE_TOAST = {
  tone: 'error',
  title: 'The sound could not be loaded',
  message: 'Playback is off. You can still edit and export.',
};

const START_FAILURE_TOAST = {
  tone: 'warning',
  title: 'Playback could not start',
  message: 'A call or another app may be using the sound. Try again.',
};

/** Shows the toast for an `error` with which a player method rejected. */
export function showPlaybackError(error) {
  showToast(
    error.code === SAMPLE_LOAD_FAILED
      ? LOAD_FAILURE_TOAST
      : START_FAILURE_TOAST,
  );
}
