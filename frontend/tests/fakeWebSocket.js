import { act } from '@testing-library/react-native';

/** Replaces the global `WebSocket`. A test plays the server through the newest instance. */
export class FakeWebSocket {
  static instances = [];

  static install() {
    FakeWebSocket.instances = [];
    global.WebSocket = FakeWebSocket;
  }

  static getLatest() {
    return FakeWebSocket.instances.at(-1);
  }

  sentFrames = [];
  isClosed = false;

  constructor(url) {
    this.url = url;
    FakeWebSocket.instances.push(this);
  }

  send(data) {
    this.sentFrames.push(JSON.parse(data));
  }

  close() {
    this.isClosed = true;
  }

  getFrames(type) {
    return this.sentFrames.filter((frame) => frame.type === type);
  }

  emitEvent(event) {
    act(() => this.onmessage({ data: JSON.stringify(event) }));
  }

  completeHandshake() {
    this.onopen();
    this.emitEvent({ type: 'ready' });
    return this;
  }

  dropConnection() {
    act(() => this.onclose({ code: 1006 }));
  }
}
