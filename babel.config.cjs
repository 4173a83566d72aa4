module.exports = (api) => ({
  presets: [["babel-preset-expo", { jsxImportSource: "nativewind" }], "nativewind/babel"],
  plugins: api.env("test") ? ["@babel/plugin-transform-dynamic-import"] : [],
});
