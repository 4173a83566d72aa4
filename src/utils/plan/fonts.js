/** The fonts that a plan may use, by family: the package of each, and the letters for which one beside Inter is loaded. */
export const PLAN_FONTS = {
  Inter_400Regular: { source: "inter" },
  Inter_600SemiBold: { source: "inter" },
  NotoSansDevanagari_400Regular: { source: "noto-sans-devanagari", letters: /[\u0900-\u097f]/ },
  NotoSansKR_400Regular: { source: "noto-sans-kr", letters: /[\u1100-\u11ff\u3130-\u318f\uac00-\ud7af]/ },
  NotoSansJP_400Regular: { source: "noto-sans-jp", letters: /[\u2e80-\u312f\u3190-\u9fff\uf900-\ufaff\uff00-\uffef]/ },
};
