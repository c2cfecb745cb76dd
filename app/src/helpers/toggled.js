/** The list without the item if it was there, and with it otherwise. */
export const toggled = (list, item) =>
  list.includes(item) ? list.filter((each) => each !== item) : [...list, item];
