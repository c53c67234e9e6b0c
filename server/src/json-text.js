/** A response body that is already serialized. */
export class JsonText {
  constructor(text) {
    this.text = text;
  }
}
