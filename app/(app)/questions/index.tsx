export { QuestionBankScreen as default } from '@/components/questions/bank/QuestionBankScreen';
