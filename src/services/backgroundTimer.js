import { createWorkletRuntime, scheduleOnRN, scheduleOnRuntime } from 'react-native-worklets';

let timerRuntime;

function startWorkletTimer(onTimeout, delayMs) {
  'worklet';
  setTimeout(() => scheduleOnRN(onTimeout), delayMs);
}

// Android pauses React Native's timers in the background. A worklet runtime has its own thread.
export const backgroundTimer = {
  /** Calls `callback` once after `delayMs`. Returns a function that cancels the call. */
  schedule(callback, delayMs) {
    let isCanceled = false;

    function handleTimeout() {
      if (!isCanceled) callback();
    }

    timerRuntime ??= createWorkletRuntime({ name: 'timer' });
    scheduleOnRuntime(timerRuntime, startWorkletTimer, handleTimeout, delayMs);

    return () => {
      isCanceled = true;
    };
  },
};
