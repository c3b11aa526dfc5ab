// Fill, shape and label always appear together, so a verdict never depends on color alone.
export const VERDICT_STYLES = {
  safe: { tone: 'green', icon: 'check-circle' },
  suspicious: { tone: 'warning', icon: 'alert-triangle' },
  dangerous: { tone: 'danger', icon: 'x-octagon' },
  not_a_link: { tone: 'neutral', icon: 'type' },
  pending: { tone: 'neutral', icon: 'loader' },
};
