import AppText from '../../components/AppText';
import RichText from '../../components/RichText';
import { TEXT_VARIANTS } from '../../theme/typography';

function hasFormula(node) {
  return node.type === 'formula' || Boolean(node.children?.some(hasFormula));
}

function applyBold(node) {
  return { ...node, bold: true, centered: false, children: node.children?.map(applyBold) };
}

export default function QuestionTitle({ question, variant = 'strong' }) {
  if (!question.richTitle.some(hasFormula)) return <AppText variant={variant}>{question.title}</AppText>;
  return <RichText value={question.richTitle.map(applyBold)} fontSize={TEXT_VARIANTS[variant].fontSize} />;
}
