const message = "Hermes, the engine on phones, lacks this. Node has it, so no test would notice.";
const missing = (object, ...properties) => properties.map((property) => ({ object, property, message }));

/** For all code that runs on a phone. */
export const hermesRules = {
  "no-restricted-properties": [
    "error",
    { property: "toSorted", message },
    ...missing("Object", "groupBy"),
    ...missing("Map", "groupBy"),
    ...missing("Array", "fromAsync"),
    ...missing("crypto", "randomUUID"),
    ...missing("Intl", "Segmenter", "ListFormat", "PluralRules", "RelativeTimeFormat", "supportedValuesOf"),
    { object: "Alert", property: "alert", message: "This does nothing in a browser. Use confirm() from ui." },
  ],
  "no-restricted-syntax": [
    "error",
    { selector: "Literal[regex.flags=/v/]", message },
    {
      selector:
        "MemberExpression[property.name=/^(map|filter|flatMap|reduce|some|every|find|forEach|take|drop|toArray)$/] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]",
      message,
    },
    {
      selector: "ImportDeclaration[importKind='value'][source.value='date-fns']",
      message: "Metro bundles all of date-fns for this. Import from date-fns/<function>.",
    },
    {
      selector: "Identifier[name='getExpoPushTokenAsync']",
      message: "This registers the device with a hosted service. Use the device's own token.",
    },
  ],
};
