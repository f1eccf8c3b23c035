/** A boolean of the device, such as "is online", that starts as true. */
export function createDeviceFlag() {
  let value = true;
  let notifyListener = () => {};
  return {
    getValue: () => value,
    setValue(newValue) {
      value = newValue;
      notifyListener(value);
    },
    subscribe(listener) {
      notifyListener = listener;
      listener(value);
    },
  };
}
