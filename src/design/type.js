const figures = { fontVariant: ["tabular-nums"] };

export const typeScale = {
  hero: { fontSize: 64, lineHeight: 70, fontWeight: "700", letterSpacing: -1.5, ...figures },
  title: { fontSize: 28, lineHeight: 34, fontWeight: "600", letterSpacing: -0.4 },
  figure: { fontSize: 20, lineHeight: 26, fontWeight: "600", ...figures },
  section: { fontSize: 17, lineHeight: 23, fontWeight: "600" },
  body: { fontSize: 15, lineHeight: 22, fontWeight: "400" },
  strong: { fontSize: 15, lineHeight: 22, fontWeight: "600" },
  label: { fontSize: 13, lineHeight: 18, fontWeight: "500" },
  caption: { fontSize: 12, lineHeight: 17, fontWeight: "400" },
  capitals: { fontSize: 12, lineHeight: 17, fontWeight: "600", letterSpacing: 0.8, textTransform: "uppercase" },
};
