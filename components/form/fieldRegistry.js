/**
 * Tracks a form's mounted fields in mount order, for moving the focus between them.
 * A field is `{ name, acceptsText, focus(), reveal() }`; `reveal` also scrolls it into view.
 */
export function createFieldRegistry() {
  let fields = [];
  const listeners = new Set();

  function setFields(nextFields) {
    fields = nextFields;
    listeners.forEach((listener) => listener());
  }

  return {
    /** Returns a function that removes the field. */
    addField(field) {
      setFields([...fields, field]);
      return () => setFields(fields.filter((otherField) => otherField !== field));
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    findField(predicate) {
      return fields.find(predicate);
    },

    findNextTextField(name) {
      const index = fields.findIndex((field) => field.name === name);
      return fields.slice(index + 1).find((field) => field.acceptsText);
    },
  };
}
