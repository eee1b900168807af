<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="health_rationale_title">Tus datos de salud</string>
    <string name="health_rationale_body">Rallycall guarda cada partido en Salud conectada como un entrenamiento. Si juegas con reloj, añade las pulsaciones, las calorías, los pasos y la distancia que haya medido.\n\nRallycall no lee nada de Salud conectada.\n\nTus mediciones se guardan en este móvil. No entran en la sincronización en la nube, las copias de seguridad de Android, las publicaciones de tus grupos ni las clasificaciones, y nunca se venden ni se usan para publicidad. Solo van en una historia o en un archivo de copia si decides incluirlas. Al llegar desde el reloj, pueden pasar por los servidores de Google.\n\nPuedes retirar el acceso y borrar los entrenamientos en Salud conectada cuando quieras. El marcador funciona igual.</string>
    <string name="health_rationale_close">Listo</string>
</resources>
