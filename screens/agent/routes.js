import TaskDetailScreen from "./TaskDetailScreen";

export const agentScreens = { TaskDetail: TaskDetailScreen };
