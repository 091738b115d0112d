export { EditQuestionScreen as default } from '@/components/questions/editor/EditQuestionScreen';
