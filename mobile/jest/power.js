/** While the power is off, whatever the app still has in hand reaches neither the disk nor the network. */
export const power = { isOn: true };
