/** The Dialog props that ask whether to discard typed text. `t` uses the vault namespace. */
export function getDiscardDialogProps(t, { cancelDiscard, confirmDiscard }) {
  return {
    cancelLabel: t('discard.cancel'),
    confirmLabel: t('discard.confirm'),
    icon: 'edit-3',
    isDestructive: true,
    message: t('discard.message'),
    onCancel: cancelDiscard,
    onConfirm: confirmDiscard,
    title: t('discard.title'),
    tone: 'red',
  };
}
