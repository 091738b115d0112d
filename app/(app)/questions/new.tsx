export { NewQuestionScreen as default } from '@/components/questions/editor/NewQuestionScreen';
