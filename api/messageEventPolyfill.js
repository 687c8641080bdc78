// partysocket constructs a MessageEvent for every message, and React Native has no such global.
globalThis.MessageEvent ??= class MessageEvent extends Event {
  constructor(type, { data }) {
    super(type);
    this.data = data;
  }
};
