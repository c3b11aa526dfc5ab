import { createWorkletRuntime, scheduleOnRN, scheduleOnRuntime } from 'react-native-worklets';

let timerRuntime;

function startWorkletTimer(onTimeout, delayMs) {
  timerRuntime ??= createWorkletRuntime({ name: 'timer' });
  // A worklet at module level would load the library, and start its UI runtime, at launch.
  scheduleOnRuntime(timerRuntime, () => {
    'worklet';
    setTimeout(() => scheduleOnRN(onTimeout), delayMs);
  });
}

// Android pauses React Native's timers in the background. A worklet runtime has its own thread.
export const backgroundTimer = {
  /** Calls `callback` once after `delayMs`. Returns a function that cancels the call. */
  schedule(callback, delayMs) {
    let isCanceled = false;

    startWorkletTimer(() => {
      if (!isCanceled) callback();
    }, delayMs);

    return () => {
      isCanceled = true;
    };
  },
};
