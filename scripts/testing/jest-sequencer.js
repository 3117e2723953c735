// With no earlier timings Jest starts the largest files first. These are small and slow, and would be left running alone.
const Sequencer = require('@jest/test-sequencer').default;

const SLOW = /[\\/](sample|crash|make-relief|first-start|send-queue\.property)\.test\.ts$/;

module.exports = class SlowFirst extends Sequencer {
  sort(tests) {
    return super.sort(tests).sort((a, b) => SLOW.test(b.path) - SLOW.test(a.path));
  }
};
