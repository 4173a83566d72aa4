import { useTranslation } from "../../state/languageStore";
import HintStrip from "../common/HintStrip";
import { useFigure } from "./useFigure";

export default function ProblemStrip() {
  const { t } = useTranslation();
  const problem = useFigure(({ problems }) => problems[0]);
  return problem ? <HintStrip tone="caution" icon="warning" text={t(`measure.problems.${problem}`)} /> : null;
}
